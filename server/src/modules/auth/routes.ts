import { defineRoute } from '../../http/define-route.ts';
import { getDeviceStatus, signInWithDevice } from './devices.ts';
import {
  codeRequestSchema,
  codeVerificationSchema,
  deviceSignInSchema,
  deviceStatusRequestSchema,
  deviceStatusSchema,
  logoutRequestSchema,
  signInResultSchema,
} from './schemas.ts';
import { sendCode } from './send-code.ts';
import { logOut } from './sessions.ts';
import { verifyCode } from './verify-code.ts';

export const authRoutes = [
  defineRoute(
    {
      operationId: 'requestCode',
      summary: 'Mail a one-time code; the response never reveals whether an account exists',
      method: 'post',
      path: '/auth/code',
      access: 'public',
      body: codeRequestSchema,
      response: { status: 204 },
      problems: ['rate_limited', 'mail_unavailable'],
    },
    (context, { body, request }) => sendCode(context, body.email, request.ip ?? ''),
  ),
  defineRoute(
    {
      operationId: 'verifyCode',
      summary: 'Exchange a one-time code for a session, creating the account if needed',
      method: 'post',
      path: '/auth/verify',
      access: 'public',
      body: codeVerificationSchema,
      response: { status: 200, schema: signInResultSchema },
      problems: ['code_invalid', 'code_expired', 'too_many_attempts'],
    },
    (context, { body }) => verifyCode(context, body),
  ),
  defineRoute(
    {
      operationId: 'signInWithDevice',
      summary:
        "Exchange a device token for a session, replacing the app's previous one on that device",
      method: 'post',
      path: '/auth/device',
      access: 'public',
      body: deviceSignInSchema,
      response: { status: 200, schema: signInResultSchema },
      problems: ['unauthenticated'],
    },
    (context, { body }) => signInWithDevice(context, body),
  ),
  defineRoute(
    {
      operationId: 'getDeviceStatus',
      summary: 'Check a device token; it is valid only while an app on its device has a session',
      method: 'post',
      path: '/auth/device/status',
      access: 'public',
      body: deviceStatusRequestSchema,
      response: { status: 200, schema: deviceStatusSchema },
      problems: ['unauthenticated'],
    },
    (context, { body }) => getDeviceStatus(context, body.deviceToken),
  ),
  defineRoute(
    {
      operationId: 'logOut',
      summary: 'Revoke this session, or every session of the account',
      method: 'post',
      path: '/logout',
      access: 'session',
      body: logoutRequestSchema,
      response: { status: 204 },
    },
    ({ database }, { session, body }) => logOut(database, session, body.scope),
  ),
];
