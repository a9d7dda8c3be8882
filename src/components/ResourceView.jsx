import { ErrorState, StaleDataNotice } from './ErrorState.jsx';
import { Spinner } from './Spinner.jsx';

/** Renders `children(data)` once `resource` has data, and its loading or error state until then. */
export function ResourceView({ resource: { data, error, refetch }, children }) {
  if (!data) {
    return error ? <ErrorState error={error} onRetry={refetch} /> : <Spinner />;
  }
  return (
    <>
      {error && <StaleDataNotice error={error} onRetry={refetch} />}
      {children(data)}
    </>
  );
}
