// Supplies what Hermes lacks. An entry point imports this module first.

// `TextDecoder`, which selects its implementation when it is imported.
import './installBuffer';
import 'fast-text-encoding';
// `Intl.PluralRules`, for i18next.
import 'intl-pluralrules';
// `crypto.getRandomValues`, for uuid.
import 'react-native-get-random-values';
