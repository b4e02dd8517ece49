export const PAGE_SIZE = 30;

/** Reads one page of an ordered query, and one row more to learn if it goes on. */
export const readPage = async (sql, query, parameters) => {
  const rows = await sql.getAllAsync(
    `${query} LIMIT ${PAGE_SIZE + 1}`,
    parameters,
  );
  return { items: rows.slice(0, PAGE_SIZE), hasMore: rows.length > PAGE_SIZE };
};
