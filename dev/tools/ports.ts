/** The ports of `npm run dev`. */
export const API_PORT = 5050;
export const PREVIEW_PORT = 5173;
export const METRO_PORT = 8081;
