import { connect, createFunctions } from '../../functions/src/createFunctions';
import { billingFunctions } from './billing';
import { recordingPush } from './recordingPush';

const dependencies = connect(recordingPush);

module.exports = { ...createFunctions(dependencies), ...billingFunctions(dependencies) };
