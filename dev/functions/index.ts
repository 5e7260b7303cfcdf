import { connect, createFunctions } from '../../functions/src/createFunctions';
import { createBillingFunctions } from './billing';
import { recordingPush } from './recordingPush';

const dependencies = connect(recordingPush);

module.exports = { ...createFunctions(dependencies), ...createBillingFunctions(dependencies) };
