export const PREVIEW_PORT = Number(process.env.E2E_PORT ?? 4173);
export const API_PORT = PREVIEW_PORT + 1;
