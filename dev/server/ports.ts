export const DEV_PORTS = { server: 4000, simulator: 4100, metro: 8081, preview: 8082 }
