import { useState } from "react";
import { Provider } from "react-redux";
import AppRoot from "@navigation/AppRoot";
import { createAppStore } from "@redux/store";

const App = () => {
  const [store] = useState(() => createAppStore());
  return (
    <Provider store={store}>
      <AppRoot />
    </Provider>
  );
};

export default App;
