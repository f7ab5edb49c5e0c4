import type { CountRecord } from '@/core/records/record';
import { PAGE_SIZE, type Listing, type Search } from '@/core/records/search';
import type { CountRepository } from '@/repositories/countRepository';

export interface Pager {
  /** Every page asked for so far. */
  read(): Promise<Listing>;
  /** Asks for the page after a listing. False if there is none, or it is already asked for. */
  extend(shown: Listing): boolean;
}

/**
 * The pages of one search. A write shifts every offset, so after one they are all read again:
 * pages from different states would repeat or miss rows.
 */
export function createPager(repository: CountRepository, search: Search): Pager {
  let wanted = PAGE_SIZE;
  let kept = { revision: -1, rows: [] as CountRecord[], hasMore: true };

  async function read(): Promise<Listing> {
    const revision = repository.revision.get();
    let { rows, hasMore } = kept.revision === revision ? kept : { rows: [], hasMore: true };
    while (hasMore && rows.length < wanted) {
      const page = await repository.page(search.query, search.location, rows.length);
      if (repository.revision.get() !== revision) return read();
      rows = [...rows, ...page];
      hasMore = page.length === PAGE_SIZE;
    }
    kept = { revision, rows, hasMore };
    return { search, rows, hasMore };
  }

  return {
    read,
    extend({ rows, hasMore }) {
      if (!hasMore || rows !== kept.rows || rows.length < wanted) return false;
      wanted += PAGE_SIZE;
      return true;
    },
  };
}
