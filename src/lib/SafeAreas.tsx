/** On a phone the router measures the safe areas. */
export { Fragment as SafeAreas } from 'react';
