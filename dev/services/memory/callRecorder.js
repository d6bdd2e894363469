/** Records calls to services and injects failures, by "service.method" name. */
export function createCallRecorder() {
  const calls = [];
  const failures = new Map();

  function wrapMethod(name, method) {
    return (...args) => {
      calls.push({ name, args });
      const failure = failures.get(name);
      if (failure?.remainingCount > 0) {
        failure.remainingCount -= 1;
        return Promise.reject(failure.error);
      }
      return method(...args);
    };
  }

  return {
    wrapService: (serviceName, service) =>
      Object.fromEntries(
        Object.entries(service).map(([key, value]) => [
          key,
          typeof value === 'function'
            ? wrapMethod(`${serviceName}.${key}`, value)
            : value,
        ]),
      ),
    getCalls: name =>
      calls.filter(call => call.name === name).map(call => call.args),
    failCalls(
      name,
      { count = 1, error = new Error(`Injected failure of ${name}.`) } = {},
    ) {
      failures.set(name, { remainingCount: count, error });
    },
  };
}
