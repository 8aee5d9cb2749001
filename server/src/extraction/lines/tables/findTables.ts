import {findMaximum} from '../../layout/collections.ts';
import type {PageLayout} from '../../layout/types.ts';
import {detectNumberFormat} from '../amounts/operands.ts';
import type {SumTargets, Table} from '../types.ts';
import {analyzeTable} from './analyzeTable.ts';
import {findTableRegions, type TableRegion} from './findTableRegions.ts';

interface PageRegion {
  page: PageLayout;
  region: TableRegion;
}

const hasHeading = ({region}: PageRegion): boolean => region.headingRows.length > 0;
const getHeadingText = ({region}: PageRegion): string => region.headingRows.map(row => row.text).join(' ');

function scoreRegion(candidate: PageRegion): number {
  const {equationCount, itemRows} = candidate.region;
  return 3 * equationCount + Math.min(itemRows.length, 5) / 2 + (hasHeading(candidate) ? 3 : 0);
}

/** Besides the main table, a region counts when arithmetic proves it or when it repeats the main table's heading. */
function isItemRegion(candidate: PageRegion, main: PageRegion): boolean {
  const {equationCount, itemRows} = candidate.region;
  if (candidate === main || equationCount >= 2) return true;
  if (hasHeading(candidate)) return equationCount === 1 || getHeadingText(candidate) === getHeadingText(main);
  const isOtherPage = candidate.page !== main.page;
  return (
    isOtherPage &&
    (equationCount === 1
      ? itemRows.length <= 2 || !hasHeading(main)
      : !hasHeading(main) && itemRows.length >= 4)
  );
}

/** The pages of a PDF share their coordinates, so the first page's heading also describes a page without one. */
function inheritHeading(candidate: PageRegion, main: PageRegion): TableRegion {
  const isInherited =
    !hasHeading(candidate) &&
    candidate.page !== main.page &&
    [candidate, main].every(({page}) => page.source === 'textLayer');
  return isInherited ? {...candidate.region, headingRows: main.region.headingRows} : candidate.region;
}

/** The item tables of an invoice, in reading order.  */
export function findTables(pages: PageLayout[], targets: SumTargets): Table[] {
  const candidates = pages.flatMap(page =>
    findTableRegions(page, detectNumberFormat(page, pages)).map(region => ({page, region})),
  );
  const main = findMaximum(candidates, scoreRegion);
  if (!main) return [];
  return candidates
    .filter(candidate => isItemRegion(candidate, main))
    .flatMap(
      ({page, region}) =>
        analyzeTable(page, detectNumberFormat(page, pages), inheritHeading({page, region}, main), targets) ??
        [],
    );
}
