import { counted } from '@/lib/text/labels';

import type { Reading } from './readLibrary';

/** One message for all the records that did not load. */
export function unreadableMessage(unreadable: Reading['unreadable']): string {
  const items = counted(unreadable.size, 'saved item');
  return [...unreadable.values()].every((cause) => cause === 'newer')
    ? `Couldn't read ${items} from a newer version of Aksak. Update the app`
    : `Couldn't read ${items}. Nothing was deleted`;
}
