import type { Bundle } from '../course';
import { bundleSchema } from './bundle.schema';
import { describeFault } from './faults';
import { referenceFaults } from './references';

/**
 * Throws unless `value` is a bundle whose records fit together. Unknown fields pass, so that an
 * installed app can take a bundle that was built for a later one.
 */
export function parseBundle(value: unknown): Bundle {
  const checked = bundleSchema.validate(value, { allowUnknown: true, convert: false });
  if (checked.error) throw new Error(`Invalid bundle: ${checked.error.message}`);
  const [fault] = referenceFaults(checked.value);
  if (fault) throw new Error(`Invalid bundle: ${describeFault(fault)}`);
  return checked.value;
}
