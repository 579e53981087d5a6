import { createDeviceServices } from '@/lib/device/createDeviceServices';
import { registerApp } from '@/registerApp';

/** Never resolves (RFC 2606), so a build without a server is limited to single-phone mode. */
const UNCONFIGURED_SERVER_URL = 'https://server.invalid';

registerApp(createDeviceServices(process.env.EXPO_PUBLIC_SERVER_URL || UNCONFIGURED_SERVER_URL));
