// Each name is listed, so that the app runs a module only when it first uses one of its names. `export *` would run
// them all before the first screen.
export {
  LOCAL_STORE_EVENTS,
  localEmailSchema,
  MAX_MESSAGE_LENGTH,
  MAX_SUBJECT_LENGTH,
  meSchema,
  receiptSchema,
  ticketFormSchema,
  type LocalStoreEvent,
  type Me,
  type Receipt,
  type StorePlan,
  type TicketForm,
} from "./api/account.ts";
export { accountEndpoints } from "./api/accountEndpoints.ts";
export {
  alertSchema,
  alertsEndpoints,
  CHANNELS,
  mailboxSchema,
  MAX_SAVED_SEARCHES,
  MAX_SEARCH_NAME_LENGTH,
  type Alert,
  type AlertKindName,
  type Channel,
  type Mailbox,
  type NewSearch,
  type OutboxItem,
  type SavedSearch,
} from "./api/alerts.ts";
export {
  answerLinkSchema,
  assistantEndpoints,
  citationSchema,
  MAX_QUESTION_LENGTH,
  type Answer,
  type AnswerLink,
  type Citation,
  type Reply,
  type Usage,
} from "./api/assistant.ts";
export { catalogueSchema, type Catalogue } from "./api/catalogue.ts";
export { catalogueEndpoints } from "./api/catalogueEndpoints.ts";
export {
  citiesEndpoints,
  CITY_METRICS,
  CITY_TOPICS,
  type City,
  type CityCoverage,
  type CityFigure,
  type CityMetric,
  type FigureReach,
} from "./api/cities.ts";
export {
  DEFAULT_PAGE_SIZE,
  ERROR_STATUS,
  errorSchema,
  MAX_PAGE_SIZE,
  Refusal,
  type Endpoint,
} from "./api/common.ts";
export { day, MAX_QUERY_LENGTH } from "./api/values.ts";
export {
  endpoints,
  type EndpointName,
  type ParsedRequestOf,
  type RequestOf,
  type ResponseOf,
} from "./api/endpoints.ts";
export {
  favouritesEndpoints,
  inPreferredOrder,
  type FavouriteEdits,
  type SavedFavourites,
} from "./api/favourites.ts";
export {
  GAZETTE_KINDS,
  gazetteFilterSchema,
  type GazetteFilter,
  type GazetteItem,
  type GazetteKind,
  type GazetteNature,
  type Procedure,
  type ReadingState,
} from "./api/gazette.ts";
export { jobFilterSchema, jobsEndpoints, type JobOffer } from "./api/jobs.ts";
export { LEGAL_CHILD_MINIMUMS_EUR, type SalaryTable } from "./api/pay.ts";
export { type Holder, type LastCall } from "./api/postingDetail.ts";
export {
  MISSION_TYPES,
  POSTING_SORTS,
  postingFilterSchema,
  postingSchema,
  type MissionType,
  type Posting,
  type PostingFilter,
  type PostingSort,
  type Provision,
} from "./api/postings.ts";
export {
  OIDC_PROVIDERS,
  serviceInfoSchema,
  type OidcProvider,
  type ServiceInfo,
  type SourceName,
} from "./api/service.ts";
export { serviceEndpoints } from "./api/serviceEndpoints.ts";
export { CITY_SOURCES, citySourceKey } from "./citySources.ts";
export { distinct, groupBy, inBatches, onlyOne, remembered } from "./collections.ts";
export {
  daysFromTo,
  MADRID,
  madridDay,
  nextMadridMidnight,
  shiftDay,
  startOfMadridDay,
  yearOf,
} from "./days.ts";
export { formatDay, formatEuros, formatNumber, formatRate, LANGUAGES, type Language } from "./format.ts";
export {
  GROUPS,
  LEVEL_INTERVALS,
  MAX_LEVEL,
  MAX_TRIENNIA,
  MIN_LEVEL,
  parseGroups,
  PAYMENTS_PER_YEAR,
  type Group,
} from "./grades.ts";
export {
  mergeFacts,
  planAt,
  standingOf,
  type Charge,
  type LedgerFact,
  type PeriodFact,
  type PlanState,
  type RenewalFact,
} from "./ledger.ts";
export { FOREIGN_MINISTRY, ministryName, type KnownMinistry } from "./ministries.ts";
export { hasAmbiguousSeparator, parseDecimal, parseFactor, roundCents, toCents, toEuros } from "./money.ts";
export { callState, closesOn, isOpenCall, lastClosedOn, openUntil } from "./openCalls.ts";
export {
  BILLING_PERIODS,
  FEATURE_PLANS,
  FEATURES,
  FREE_QUESTIONS_PER_DAY,
  MAX_FAVOURITES,
  planAllows,
  PLANS,
  STORES,
  type Feature,
  type Plan,
  type PlanId,
  type StoreName,
} from "./plans.ts";
export { canBeRanked, netAtMadridPrices, placeOfHighest } from "./salary/comparing.ts";
export {
  currentAllowance,
  estimatePosting,
  groupMayApply,
  groupPaidAt,
  labelledEstimate,
  typedIndemnityAt,
  typedIndemnityOf,
  typedIndemnitySchema,
  type LabelledEstimate,
} from "./salary/postingPay.ts";
export {
  estimateAt,
  estimateSalary,
  grantRate,
  SAMPLE_MULTIPLIERS,
  type SalaryInput,
} from "./salary/salary.ts";
export {
  MAX_MONTHLY_EUR,
  MAX_MULTIPLIER,
  salaryFormSchema,
  situationFormSchema,
  type FieldProblem,
  type SalaryFields,
  type SituationFields,
} from "./salary/salaryForm.ts";
export {
  isSameSituation,
  PENSION_SCHEMES,
  situationSchema,
  UNKNOWN_SITUATION,
  type Situation,
} from "./salary/situation.ts";
export { criteriaOf, usesAdvancedFilters } from "./search/filters.ts";
export { GazetteSearch, newestFirst } from "./search/gazetteSearch.ts";
export { carriesNegation, type Piece } from "./search/grammar.ts";
export { isAboutJobs, JobSearch } from "./search/jobSearch.ts";
export { Lexicon } from "./search/lexicon.ts";
export { needsGo, type Results, type SearchOptions } from "./search/listSearch.ts";
export { matchedSpans } from "./search/marks.ts";
export { NameSearch } from "./search/nameSearch.ts";
export { PostingSearch } from "./search/postingSearch.ts";
export { postingTexts } from "./search/postingTexts.ts";
export { type Found } from "./search/quantities.ts";
export {
  querySchema,
  type Area,
  type Condition,
  type Criterion,
  type Query,
  type Range,
} from "./search/query.ts";
export { Reader } from "./search/reader.ts";
export { MAIN_REGIONS, regionName, REGIONS, regionsOf, type Region } from "./search/regions.ts";
export { type Page } from "./search/rowSets.ts";
export { Speller } from "./search/slips.ts";
export { citySpellings, countrySpellings } from "./search/spellings.ts";
export { SMALL_WORDS } from "./search/vocabulary.ts";
export { foldInPlace, overlap, stemOf, tokensOf, type Span, type Token } from "./search/words.ts";
export { collapseSpace, compareText, fold, LINKING_WORDS, phraseOf, wordsOf } from "./text.ts";
export { translators } from "./translation.ts";
