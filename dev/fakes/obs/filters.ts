import type { FakeInput } from "./inputs";
import { readField, RequestFailure, type Fields, type ModuleContext, type RequestHandler } from "./module";

export interface FakeFilter {
  readonly filterName: string;
  readonly filterKind: string;
  readonly filterEnabled: boolean;
}

export function emitFilterRemovals({ emit }: ModuleContext, { inputName, filters = [] }: FakeInput): void {
  for (const { filterName } of filters) emit("SourceFilterRemoved", { sourceName: inputName, filterName });
}

function listFilters({ filters = [] }: FakeInput): Fields[] {
  return filters.map((filter, filterIndex) => ({ ...filter, filterIndex, filterSettings: {} }));
}

export function createFilterHandlers(
  { emit }: ModuleContext,
  readSource: (fields: Fields) => FakeInput,
): Record<string, RequestHandler> {
  function readFilter(fields: Fields): FakeFilter {
    const name = readField(fields, "filterName", "string");
    const filter = readSource(fields).filters?.find(({ filterName }) => filterName === name);
    if (!filter) throw new RequestFailure(600);
    return filter;
  }

  function readNewFilterName(fields: Fields, fieldName: string): string {
    const name = readField(fields, fieldName, "string");
    if (readSource(fields).filters?.some(({ filterName }) => filterName === name))
      throw new RequestFailure(601);
    return name;
  }

  function updateFilter(fields: Fields, change: Partial<FakeFilter>): void {
    const source = readSource(fields);
    const target = readFilter(fields);
    source.filters = source.filters?.map((filter) => (filter === target ? { ...filter, ...change } : filter));
  }

  function listOtherFilters(fields: Fields): FakeFilter[] {
    const target = readFilter(fields);
    return readSource(fields).filters?.filter((filter) => filter !== target) ?? [];
  }

  return {
    GetSourceFilterList: (fields) => ({ filters: listFilters(readSource(fields)) }),
    CreateSourceFilter(fields) {
      const source = readSource(fields);
      const filterName = readNewFilterName(fields, "filterName");
      const filterKind = readField(fields, "filterKind", "string");
      source.filters = [...(source.filters ?? []), { filterName, filterKind, filterEnabled: true }];
      const filterIndex = source.filters.length - 1;
      emit("SourceFilterCreated", { sourceName: source.inputName, filterName, filterKind, filterIndex });
    },
    RemoveSourceFilter(fields) {
      readSource(fields).filters = listOtherFilters(fields);
      emit("SourceFilterRemoved", { sourceName: fields.sourceName, filterName: fields.filterName });
    },
    SetSourceFilterEnabled(fields) {
      const filterEnabled = readField(fields, "filterEnabled", "boolean");
      updateFilter(fields, { filterEnabled });
      const { sourceName, filterName } = fields;
      emit("SourceFilterEnableStateChanged", { sourceName, filterName, filterEnabled });
    },
    SetSourceFilterName(fields) {
      const filterName = readNewFilterName(fields, "newFilterName");
      updateFilter(fields, { filterName });
      emit("SourceFilterNameChanged", {
        sourceName: fields.sourceName,
        oldFilterName: fields.filterName,
        filterName,
      });
    },
    SetSourceFilterIndex(fields) {
      const source = readSource(fields);
      const filters = listOtherFilters(fields);
      filters.splice(readField(fields, "filterIndex", "number"), 0, readFilter(fields));
      source.filters = filters;
      emit("SourceFilterListReindexed", { sourceName: source.inputName, filters: listFilters(source) });
    },
  };
}
