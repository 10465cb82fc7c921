export { AddressFields } from "./components/address-fields";
export { buildAddressShape } from "./lib/address-shape";
