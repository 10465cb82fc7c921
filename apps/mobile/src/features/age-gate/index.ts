export { AgeGateScreen } from "./screens/age-gate-screen";
