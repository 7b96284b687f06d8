export { DEFAULT_READINGS } from "dev/car/fixtures"
