@font-face {
  font-family: MaterialDesignIcons;
  src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}

/* BlinkMacSystemFont leads React Native for Web's system font stack. Where Inter is installed, it
   stands in for a phone's system font. */
@font-face {
  font-family: BlinkMacSystemFont;
  font-weight: 400;
  src: local('Inter-Regular');
}

@font-face {
  font-family: BlinkMacSystemFont;
  font-weight: 500;
  src: local('Inter-Medium');
}

@font-face {
  font-family: BlinkMacSystemFont;
  font-weight: 600;
  src: local('Inter-SemiBold');
}

@font-face {
  font-family: BlinkMacSystemFont;
  font-weight: 700;
  src: local('Inter-Bold');
}

@font-face {
  font-family: BlinkMacSystemFont;
  font-weight: 800;
  src: local('Inter-ExtraBold');
}

html,
body,
#root {
  height: 100%;
  margin: 0;
}

#root {
  display: flex;
}
