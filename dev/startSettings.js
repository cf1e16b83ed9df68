/** The backend's settings, such that the app reaches it from a browser or a device nearby. */
export function withDevAddresses(settings, { lanHost, appPorts }) {
  const appOrigins = ['localhost', '127.0.0.1', lanHost].flatMap((host) =>
    appPorts.map((port) => `http://${host}:${port}`)
  );
  return {
    ...settings,
    publicUrl: settings.publicUrl ?? `http://${lanHost}:${settings.port}`,
    corsOrigins: [...settings.corsOrigins, ...appOrigins],
  };
}
