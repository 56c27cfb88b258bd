// Writes the types of the routes, so that the type check catches a link to a missing screen.
import { expo } from './tools.mjs';

expo('customize', 'tsconfig.json');
