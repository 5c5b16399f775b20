// The system may start the app for a background task or a notification's tap, with no screen. Their handlers
// must exist by then, so they are set here and not in a route.
import "./src/infrastructure/notifications/wakeUps";
import "expo-router/entry";
