"""Tiers, the trial flag and their live updates."""
