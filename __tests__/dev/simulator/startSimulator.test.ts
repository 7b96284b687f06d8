import { matchError, startSignedIn } from "__tests__/support/backend"

describe("simulator", () => {
    it("serves a car's image", async () => {
        const { owner } = await startSignedIn()
        const response = await fetch((await owner.getCars()).body.cars[0].imageUrl)

        expect(Buffer.from(await response.arrayBuffer()).toString("ascii", 1, 4)).toBe("PNG")
    })

    it("accepts a refresh token once", async () => {
        const { owner, restartServer } = await startSignedIn()

        await owner.refreshTokens()
        await restartServer()

        expect(await owner.refreshTokens()).toMatchObject(matchError(401, "invalidToken"))
    })
})
