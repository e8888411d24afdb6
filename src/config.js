// Babel inlines these values at build time. See .env.example.
import { API_URL, GOOGLE_WEB_CLIENT_ID } from '@env';

export const apiUrl = API_URL;
export const googleWebClientId = GOOGLE_WEB_CLIENT_ID;
