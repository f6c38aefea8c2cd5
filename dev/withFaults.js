// Every call that changes what is on the phone.
const WRITES = {
  storage: ['set', 'remove'],
  files: ['move', 'write', 'remove'],
  library: ['save', 'addToAlbum'],
};

const never = () => new Promise(() => {});

/**
 * Wraps services so that `faultAt(step)` is asked before and after each write, with a name such as
 * "after library.save". If it answers "fail", the call rejects. If it answers "kill", this and
 * every later write never finishes, as if the app had been killed.
 */
export default function withFaults(services, faultAt) {
  let killed = false;

  async function pass(step) {
    const fault = killed ? 'kill' : faultAt(step);
    if (fault === 'fail') throw new Error(`Failed ${step}`);
    if (fault !== 'kill') return;
    killed = true;
    await never();
  }

  const wrapped = { ...services };
  for (const [service, calls] of Object.entries(WRITES)) {
    wrapped[service] = { ...services[service] };
    for (const call of calls) {
      wrapped[service][call] = async (...args) => {
        await pass(`before ${service}.${call}`);
        const result = await services[service][call](...args);
        await pass(`after ${service}.${call}`);
        return result;
      };
    }
  }
  return wrapped;
}
