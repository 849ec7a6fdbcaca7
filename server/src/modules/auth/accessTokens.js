import { subtle } from 'node:crypto';
import { jwtVerify, SignJWT } from 'jose';
import { addMinutes } from '../../lib/timeZones.js';

const ACCESS_TOKEN_LIFETIME_MINUTES = 15;

export function importSigningKey(secret) {
  return subtle.importKey('raw', Buffer.from(secret), { name: 'HMAC', hash: 'SHA-256' }, false, [
    'sign',
    'verify',
  ]);
}

export function signAccessToken(context, authSessionId) {
  return new SignJWT({ sid: authSessionId })
    .setProtectedHeader({ alg: 'HS256' })
    .setExpirationTime(addMinutes(context.getCurrentTime(), ACCESS_TOKEN_LIFETIME_MINUTES))
    .sign(context.signingKey);
}

/** Returns the auth session id, or null when `accessToken` is missing, invalid or expired. */
export async function verifyAccessToken(context, accessToken) {
  try {
    const options = { algorithms: ['HS256'], currentDate: context.getCurrentTime() };
    const { payload } = await jwtVerify(accessToken, context.signingKey, options);
    return payload.sid;
  } catch {
    return null;
  }
}
