import backup from "locales/en/backup"
import carStatus from "locales/en/carStatus"
import charging from "locales/en/charging"
import climate from "locales/en/climate"
import commands from "locales/en/commands"
import common from "locales/en/common"
import errors from "locales/en/errors"
import forms from "locales/en/forms"
import health from "locales/en/health"
import history from "locales/en/history"
import location from "locales/en/location"
import notifications from "locales/en/notifications"
import overview from "locales/en/overview"
import savedLocations from "locales/en/savedLocations"
import session from "locales/en/session"
import settings from "locales/en/settings"
import surfaces from "locales/en/surfaces"

export default {
    ...backup,
    ...carStatus,
    ...charging,
    ...climate,
    ...commands,
    ...common,
    ...errors,
    ...forms,
    ...health,
    ...history,
    ...location,
    ...notifications,
    ...overview,
    ...savedLocations,
    ...session,
    ...settings,
    ...surfaces
}
