import { Screen } from '../Screen';
import { hasData } from '../states';

/** A form reads its defaults once, so it waits for the record that it starts from, if any. */
export function EditorGate({ title, query, children }) {
  if (!query) return children();
  if (hasData(query) && !query.isPartial) return children(query.data);
  return (
    <Screen title={title} query={{ ...query, data: undefined }}>
      {() => null}
    </Screen>
  );
}
