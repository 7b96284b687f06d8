version: v2
clean: true
inputs:
    - directory: polestar/proto
plugins:
    - local: protoc-gen-es
      out: polestar/generated
      opt: target=ts
