// The full zone database would add 0.7 MB to the app. This build covers five years on either side
// of the installed moment-timezone release.
export { default as moment } from 'moment-timezone/builds/moment-timezone-with-data-10-year-range';
