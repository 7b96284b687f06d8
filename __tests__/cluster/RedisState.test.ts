import { testSharedStateContract } from "__tests__/support/sharedStateContract"
import fastify from "fastify"
import { RedisState } from "server/sharedState/RedisState"

const connectToRedis = () => RedisState.connect(process.env.REDIS_URL, fastify().log)

testSharedStateContract(async () => ({ state: await connectToRedis(), otherState: await connectToRedis() }))
