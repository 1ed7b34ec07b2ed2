// Contracts run in Jest and inside a browser page, so they import nothing of
// either. Each check is given the services, `expect` (with no `.not` or
// `.rejects`) and an `owner`, who does what only a person or the system can.
export const bytes = text => new TextEncoder().encode(text);

export const hex = data =>
  Array.from(data, byte => byte.toString(16).padStart(2, '0')).join('');

/** How a promise ends: 'resolved', a `Failure`'s code, or 'rejected'. */
export const outcome = work =>
  work.then(
    () => 'resolved',
    error => (error.name === 'Failure' ? error.code : 'rejected')
  );

export async function until(condition) {
  for (let tries = 0; !(await condition()); tries++) {
    if (tries === 2000) throw new Error(`This never held: ${condition}`);
    await new Promise(resolve => setTimeout(resolve, 10));
  }
}

export async function writeText(files, uri, text) {
  const writer = await files.create(uri);
  await writer.write(bytes(text));
  await writer.close();
  return uri;
}

export async function readText(files, uri) {
  const reader = await files.open(uri);
  const data = await reader.read(0, reader.size);
  await reader.close();
  return new TextDecoder().decode(data);
}
