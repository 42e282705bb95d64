/** Holds the events that arrive while nothing listens, like the press that launches an app. */
export function createEventQueue<Event>() {
  const undeliveredEvents: Event[] = [];
  let currentListener: ((event: Event) => void) | undefined;
  return {
    emit(event: Event) {
      if (currentListener) currentListener(event);
      else undeliveredEvents.push(event);
    },
    subscribe(listener: (event: Event) => void) {
      currentListener = listener;
      undeliveredEvents.splice(0).forEach((event) => listener(event));
      return () => void (currentListener = undefined);
    },
  };
}
