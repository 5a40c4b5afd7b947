cmake_minimum_required(VERSION 3.13)

project(appmodules)

include(${REACT_ANDROID_DIR}/cmake-utils/ReactNative-application.cmake)

# Keep sources in subdirectories: a .cpp file beside this one replaces React Native's default OnLoad.cpp.
target_sources(${CMAKE_PROJECT_NAME} PRIVATE clock/TimeZoneCache.cpp)
