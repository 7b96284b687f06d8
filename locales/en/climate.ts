export default {
    Climate_Running: "Running",
    Climate_Off: "Off",
    Climate_SetTo: "Set to {{temperature}}",
    Climate_SeatsUnsupported: "This car does not let an app choose which seats to heat.",
    Climate_NoTemperature: "This car has not reported its cabin temperature.",
    Climate_SeatsSaved: "The climate is off. Your choice is saved for the next Quick Heat.",

    Seat_driver: "Driver",
    Seat_passenger: "Passenger",
    Seat_frontLeft: "Front left",
    Seat_frontRight: "Front right",
    Seat_rearLeft: "Rear left",
    Seat_rearRight: "Rear right",

    SeatStatus_On: "On",
    SeatStatus_Off: "Off",
    SeatStatus_Saved: "Saved",
    SeatStatus_Unsupported: "Unavailable"
}
