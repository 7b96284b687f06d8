import { Code, ConnectError, HandlerContext } from "@connectrpc/connect"
import { AccountDefinition } from "dev/car/definitions"
import { SimulatedCar } from "dev/car/SimulatedCar"
import { APP_CLIENT, GRPC_USER_AGENT } from "dev/simulator/clients"
import { SimulatorControl } from "dev/simulator/SimulatorControl"

export const authorizeAccount = (control: SimulatorControl, { requestHeader }: HandlerContext): AccountDefinition => {
    const grant = control.tokens.findBearerGrant(requestHeader.get("authorization"))
    const account = grant && control.findAccount(grant.email)

    if (!requestHeader.get("user-agent")?.startsWith(GRPC_USER_AGENT)) {
        throw new ConnectError("Unsupported user-agent", Code.Unimplemented)
    }

    if (grant === undefined || account === undefined) {
        throw new ConnectError("Invalid or expired token", Code.Unauthenticated)
    }

    if (grant.clientId !== APP_CLIENT.clientId) {
        throw new ConnectError(`${grant.clientId} is not a required client id`, Code.Unauthenticated)
    }

    return account
}

export const authorizeCar = (control: SimulatorControl, vin: string | undefined, context: HandlerContext): SimulatedCar => {
    const account = authorizeAccount(control, context)

    if (vin === undefined || context.requestHeader.get("vin") !== vin) {
        throw new ConnectError("The vin metadata differs from the message's vin", Code.InvalidArgument)
    }

    if (!account.cars.some((car) => car.vin === vin)) {
        throw new ConnectError(`${account.email} has no access to ${vin}`, Code.PermissionDenied)
    }

    return control.getCar(vin)
}
