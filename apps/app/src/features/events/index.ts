export { EditEventScreen, NewEventScreen } from './event-form-screens';
export { EventRow } from './event-row';
export { EventScreen, useEventBeside } from './event-screen';
export { useHandOver } from './hand-over';
export { LEVELS, WANTED } from './labels';
export { EventDatesScreen, EventPlayersScreen, MyEventsScreen, NextEvents } from './list-screens';
export { refreshEvents } from './queries';
export { SharedEventScreen } from './shared-event-screen';
