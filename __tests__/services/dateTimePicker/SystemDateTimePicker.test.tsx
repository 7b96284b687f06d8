import { DateTimePickerAndroid } from "@react-native-community/datetimepicker"
import { fireEvent, render, screen } from "@testing-library/react-native"
import { describeOnPlatform } from "__tests__/support/device/platform"
import SystemDateTimePicker from "services/dateTimePicker/SystemDateTimePicker"

jest.mock("@react-native-community/datetimepicker", () => ({
    __esModule: true,
    default: "DateTimePicker",
    DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() }
}))

const CHOSEN_DATE = new Date("2027-01-08T23:30")
const props = { mode: "time", value: new Date(0), is24Hour: true, onChange: jest.fn(), onClose: jest.fn() } as const

beforeEach(() => {
    jest.clearAllMocks()
    render(<SystemDateTimePicker {...props} />)
})

describeOnPlatform("ios", () => {
    test("a turn of the wheels reports the date and leaves the picker open", () => {
        fireEvent(screen.root, "valueChange", {}, CHOSEN_DATE)

        expect(props.onChange).toHaveBeenCalledWith(CHOSEN_DATE)
        expect(props.onClose).not.toHaveBeenCalled()
    })
})

describeOnPlatform("android", () => {
    test("a choice reports the date and closes the picker", () => {
        DateTimePickerAndroid.open.mock.calls[0][0].onValueChange({}, CHOSEN_DATE)

        expect(props.onChange).toHaveBeenCalledWith(CHOSEN_DATE)
        expect(props.onClose).toHaveBeenCalled()
    })

    test("a render with new callbacks does not reopen the dialog", () => {
        screen.rerender(<SystemDateTimePicker {...props} onChange={jest.fn()} />)

        expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1)
    })
})
