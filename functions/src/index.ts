// ─── index ───────────────────────────────────────────────────────────────────
// Production entry of the functions.

import { initializeApp } from 'firebase-admin/app';
import { createFunctions } from './createFunctions';
import { createProductionDependencies } from './productionDependencies';
import { KEY_SECRET_NAME, SECRET_NAME } from './settings';

// Firebase discovers functions among the properties of a CommonJS module.
module.exports = createFunctions(createProductionDependencies(initializeApp()), [SECRET_NAME, KEY_SECRET_NAME]);
