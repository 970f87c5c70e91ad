/** Makes the browser ask before a reload or closing the tab, until the returned function is called. */
export function enableUnloadWarning() {
  const handleUnload = (event) => event.preventDefault();

  window.addEventListener('beforeunload', handleUnload);
  return () => window.removeEventListener('beforeunload', handleUnload);
}
