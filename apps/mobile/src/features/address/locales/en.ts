export const en = { street: "Street address", zipCode: "ZIP code", city: "City", state: "State" };
