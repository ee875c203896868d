import { act, screen } from "@testing-library/react-native";
import type { Database } from "../src/database/database";
import { writeRecords } from "../src/database/writeRecords";

/** Commits through the running app's database, as sync does. */
export async function writeRemotely(
  operation: Parameters<typeof writeRecords>[1],
) {
  const [provider] = screen.UNSAFE_root.findAll(node => node.props.database);
  await act(() =>
    writeRecords(provider!.props.database as Database, operation),
  );
}
