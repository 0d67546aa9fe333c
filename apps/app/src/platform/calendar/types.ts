import type { EventDetail } from '@fieldday/core';

/** Phones open the system's own dialog; a browser downloads `file`. False when the person refused access. */
export type AddToCalendar = (event: EventDetail, file: () => Promise<Blob>) => Promise<boolean>;
