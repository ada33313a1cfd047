export { writeMidi } from './midi';
export { takeDuration, takeOf } from './take';
export { writeWav } from './wav';
