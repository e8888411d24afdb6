"""Sign-in with an Apple or Google identity token."""
