/** A UUID as `randomUUID` writes it. PostgreSQL fails a query that compares a uuid with other text. */
export const UUID = /^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/;
