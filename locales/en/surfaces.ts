export default {
    Snapshot_OpenApp: "Open Ursa on your phone.",
    Snapshot_SignedOut: "Sign in to Ursa on your phone.",
    Snapshot_NoData: "No car data yet. Open Ursa on your phone.",
    Snapshot_Updated: "Updated {{time}}",

    Watch_ActionsNotAllowed: "Turn on Watch actions in Ursa's Settings on your phone.",
    Watch_LateRequest: "This reached your phone too late, so nothing was sent.",
    Watch_DuplicateRequest: "Your phone has already handled this request."
}
