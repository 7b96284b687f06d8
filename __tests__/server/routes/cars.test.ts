import { matchError, signIn, startSignedIn, startTestBackend } from "__tests__/support/backend"
import { TEST_LOGINS, TEST_VINS } from "dev/testLogins"

const CARS_WITHOUT_IMAGES = [TEST_VINS.charging, TEST_VINS.parked, TEST_VINS.driving].map((vin) => ({ vin, imageUrl: null }))

const getImageUrls = ({ body }) => body.cars.map(({ imageUrl }) => imageUrl)

const listCarsWithOneOnOrder = async () => {
    const { owner, control } = await startSignedIn()
    const [deliveredCar] = control.findAccount(TEST_LOGINS.owner.email).cars

    control.setAccount({ ...TEST_LOGINS.owner, cars: [{ vin: "YSMTEST0000000009", modelName: "Polestar5" }, deliveredCar] })

    const { cars } = (await owner.getCars()).body

    return { orderedCar: cars[0], deliveredCar: cars[1] }
}

describe("GET /cars", () => {
    it("lists the account's cars", async () => {
        const { owner } = await startSignedIn()

        expect((await owner.getCars()).body.cars).toMatchObject([
            { vin: TEST_VINS.charging, registration: "KX24 URS", modelName: "Polestar 4", steeringSide: "right" },
            { vin: TEST_VINS.parked, capabilities: { canFlash: true, canHeatFrontSeats: true } },
            { vin: TEST_VINS.driving, capabilities: { canHeatFrontSeats: false } }
        ])
    })

    it("returns an empty list for an account without cars", async () => {
        const { serverUrl } = await startTestBackend()

        expect((await (await signIn(serverUrl, TEST_LOGINS.noCars)).getCars()).body).toEqual({ cars: [] })
    })

    it("lists a car on order by its model", async () => {
        const { orderedCar } = await listCarsWithOneOnOrder()

        expect(orderedCar).toMatchObject({ modelName: "Polestar 5", registration: null, imageUrl: null })
    })

    it("keeps a delivered car's image when another car is on order", async () => {
        const { deliveredCar } = await listCarsWithOneOnOrder()

        expect(deliveredCar.imageUrl).toMatch(/white\.png$/)
    })

    it("leaves out an entry without a valid VIN", async () => {
        const { owner, control } = await startSignedIn()

        control.setAccount({ ...TEST_LOGINS.owner, cars: ["", TEST_VINS.parked].map((vin) => ({ vin, modelName: "Polestar 3" })) })

        expect((await owner.getCars()).body.cars).toMatchObject([{ vin: TEST_VINS.parked }])
    })

    it("gives each car the URL of its own image", async () => {
        const { owner, simulatorUrl } = await startSignedIn()

        expect(getImageUrls(await owner.getCars())).toEqual(["white", "blue", "gold"].map((paint) => `${simulatorUrl}/images/${paint}.png`))
    })

    it.each(["unavailable", "refuse", "rateLimit", "ignore"])("loses only the images when their queries get the fault %s", async (response) => {
        const { owner, control } = await startSignedIn({ timings: { secondaryCallTimeoutMs: 500 } })

        control.addFault({ targets: ["images"], response })

        expect((await owner.getCars()).body.cars).toMatchObject(CARS_WITHOUT_IMAGES)
    })

    it("loses only the images when the second authorization fails", async () => {
        const { serverUrl, control } = await startTestBackend()

        control.addFault({ targets: ["images"], response: "unavailable", count: 1 })

        const owner = await signIn(serverUrl)

        expect((await owner.getCars()).body.cars).toMatchObject(CARS_WITHOUT_IMAGES)
    })
})

describe("GET /cars/:vin/stations", () => {
    const getStations = (client, query) => client.callApi("GET", `/cars/${TEST_VINS.charging}/stations?${query}`)

    it("returns the stations near a position", async () => {
        const { owner } = await startSignedIn()

        expect((await getStations(owner, "lat=51.4545&lon=-2.5879")).body.stations[0].distanceM).toBeLessThan(5000)
    })

    it.each([
        ["lat=91&lon=0", "lat"],
        ["lat=&lon=0", "lat"],
        ["lat=51&lon=west", "lon"],
        ["lat=51", "lon"],
        ["lat=51&lon=-2&minPowerKw=fast", "minPowerKw"],
        ["lat=51&lon=-2&minPowerKw=-1", "minPowerKw"]
    ])("refuses %s and names %s", async (query, parameter) => {
        const { owner } = await startSignedIn()

        expect(await getStations(owner, query)).toMatchObject({ status: 400, body: { message: expect.stringMatching(`^${parameter}: `) } })
    })

    it("leaves out stations below minPowerKw", async () => {
        const { owner } = await startSignedIn()

        const { body } = await getStations(owner, "lat=51.4545&lon=-2.5879&minPowerKw=350")

        expect(body.stations.map(({ name }) => name)).toEqual(["Northgate Park and Ride", "Ring Road charging hub"])
    })

    it("reports that no station data is set up", async () => {
        const { owner } = await startSignedIn({ environment: { STATIONS_FILE: "" } })

        expect(await getStations(owner, "lat=51&lon=-2")).toMatchObject(matchError(501, "stationsNotConfigured"))
    })
})
