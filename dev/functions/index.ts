// ─── index ───────────────────────────────────────────────────────────────────
// Development entry of the functions: the same functions, with stand-ins.

import { initializeApp } from 'firebase-admin/app';
import { createFunctions } from '@functions/createFunctions';
import { createDevelopmentDependencies } from './developmentDependencies';
import { simulateCallEvent } from './simulateCallEvent';

module.exports = { ...createFunctions(createDevelopmentDependencies(initializeApp())), simulateCallEvent };
