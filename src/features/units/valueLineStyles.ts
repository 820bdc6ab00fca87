import { StyleSheet } from 'react-native';

/** A value beside its unit chip. A chip that leaves the value too little width moves below it. */
export const valueLineStyles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'flex-end',
    columnGap: 8,
  },
  value: { width: '35%', flexGrow: 1 },
});
