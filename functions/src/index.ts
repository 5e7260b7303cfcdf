import { connect, createFunctions } from './createFunctions';
import { createDevicePush } from './push/devicePush';

module.exports = createFunctions(connect(createDevicePush(process.env)));
