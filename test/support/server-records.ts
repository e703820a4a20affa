/** Returns the `data` of each record of `kind` in the first page of a full pull. */
export async function getServerRecords(account, kind) {
  const { data } = await account.api.sync({ cursor: null, changes: [] });
  return data.records.filter((record) => record.kind === kind).map((record) => record.data);
}
