@font-face {
  font-family: Poppins-Regular;
  src: url("../../assets/fonts/Poppins-Regular.ttf");
}
@font-face {
  font-family: Poppins-Medium;
  src: url("../../assets/fonts/Poppins-Medium.ttf");
}
@font-face {
  font-family: Poppins-SemiBold;
  src: url("../../assets/fonts/Poppins-SemiBold.ttf");
}
@font-face {
  font-family: FontAwesome6Free-Solid;
  src: url("@react-native-vector-icons/fontawesome6/fonts/FontAwesome6_Solid.ttf");
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
}
#root {
  display: flex;
}

/* A phone draws no focus ring or scroll bar. */
* {
  outline: none;
  scrollbar-width: none;
}

/* A multiline input grows with its text, as on a phone. */
textarea {
  field-sizing: content;
}

/* Icons keep their size when the text grows. */
[style*="FontAwesome"] {
  text-size-adjust: 100%;
}
