import { describeOnPlatform } from "__tests__/support/device/platform"
import { PermissionsAndroid } from "react-native"
import Geolocation from "react-native-geolocation-service"
import { deviceLocationService } from "services/location/deviceLocationService"

jest.mock("react-native-geolocation-service", () => ({ getCurrentPosition: jest.fn(), requestAuthorization: jest.fn() }))

beforeEach(() => jest.clearAllMocks())

test("resolves the phone's position", async () => {
    Geolocation.getCurrentPosition.mockImplementationOnce((onSuccess) => onSuccess({ coords: { latitude: 51.5, longitude: -0.12 } }))

    expect(await deviceLocationService.getPosition()).toEqual({ lat: 51.5, lon: -0.12 })
})

test("rejects without a position fix", async () => {
    Geolocation.getCurrentPosition.mockImplementationOnce((_onSuccess, onError) => onError({ code: 3, message: "Location request timed out." }))

    await expect(deviceLocationService.getPosition()).rejects.toThrow("code 3")
})

test("limits the wait for a position fix", () => {
    deviceLocationService.getPosition()

    expect(Geolocation.getCurrentPosition.mock.lastCall[2]).toMatchObject({ timeout: 15_000 })
})

describeOnPlatform("ios", () => {
    test.each([
        ["granted", true],
        ["denied", false],
        ["disabled", false],
        ["restricted", false]
    ])("maps the when-in-use authorization %s to %s", async (authorization, isGranted) => {
        Geolocation.requestAuthorization.mockResolvedValue(authorization)

        expect(await deviceLocationService.requestPermission()).toBe(isGranted)
        expect(Geolocation.requestAuthorization).toHaveBeenCalledWith("whenInUse")
    })
})

describeOnPlatform("android", () => {
    const { ACCESS_COARSE_LOCATION, ACCESS_FINE_LOCATION } = PermissionsAndroid.PERMISSIONS
    const checkPermission = jest.spyOn(PermissionsAndroid, "check")
    const requestPermissions = jest.spyOn(PermissionsAndroid, "requestMultiple")

    test.each([
        ["granted", "granted", true],
        ["denied", "granted", true],
        ["denied", "denied", false],
        ["never_ask_again", "never_ask_again", false]
    ])("maps fine %s and coarse %s to %s", async (fineResult, coarseResult, isGranted) => {
        checkPermission.mockResolvedValue(false)
        requestPermissions.mockResolvedValue({ [ACCESS_FINE_LOCATION]: fineResult, [ACCESS_COARSE_LOCATION]: coarseResult })

        expect(await deviceLocationService.requestPermission()).toBe(isGranted)
        expect(requestPermissions).toHaveBeenCalledWith([ACCESS_FINE_LOCATION, ACCESS_COARSE_LOCATION])
    })

    test("does not prompt again after approximate access was granted", async () => {
        checkPermission.mockImplementation(async (permission) => permission === ACCESS_COARSE_LOCATION)

        expect(await deviceLocationService.requestPermission()).toBe(true)
        expect(requestPermissions).not.toHaveBeenCalled()
    })
})
