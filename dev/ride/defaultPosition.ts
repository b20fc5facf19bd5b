/** Where the dev entries put the rider: a street 0.33 km from Kukatpally station. */
export const DEFAULT_POSITION = { lat: 17.4874, lon: 78.4134 };
