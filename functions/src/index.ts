import { connect, createFunctions } from './createFunctions';
import { devicePush } from './push/devicePush';

module.exports = createFunctions(connect(devicePush(process.env)));
