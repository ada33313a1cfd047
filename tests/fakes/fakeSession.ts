/** An audio session that shows its state, and passes on the events that a test makes up. */
export function fakeSession() {
  const listeners = new Set();

  const session = {
    /** 'inactive', 'playing' or 'paused'. */
    state: 'inactive',
    /** What the music that played last asked for. */
    request: undefined,
    offersNext: false,
    /** Set it to have the system refuse `activate`. */
    refuses: false,

    async activate(request) {
      if (session.refuses) throw new Error('The system refused the audio session');
      session.state = 'playing';
      session.request = request;
    },
    setMixing: (mixWithOthers) => void (session.request = { ...session.request, mixWithOthers }),
    offerNext: (offered) => void (session.offersNext = offered),
    pause() {
      if (session.state !== 'inactive') session.state = 'paused';
    },
    deactivate: () => void (session.state = 'inactive'),
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    /** An inactive session hears nothing. */
    emit(event) {
      if (session.state !== 'inactive') listeners.forEach((listener) => listener(event));
    },
  };
  return session;
}
